import { act, screen } from '@testing-library/react-native';
import { createChat, fetchConversation } from '../support/chat';
import { createAdmin, createMember } from '../support/factories';
import { fillField, pressButton, renderApp } from '../support/renderApp';

async function selectExternalUser() {
  const { email } = await createAdmin({ name: 'Paolo Bianchi' });
  await fillField('Name or email', email.toUpperCase());
  await pressButton('Find by email');
  await pressButton('Paolo Bianchi, Test Yachts');
}

async function openGroupInfo(viewer: 'user' | 'colleague') {
  const chat = await createChat();
  await renderApp(chat[viewer], {
    name: 'GroupInfo',
    params: { conversationId: chat.conversationId },
  });
  return chat;
}

describe('new chat', () => {
  it('opens a conversation with an external user found by email', async () => {
    await renderApp(await createAdmin(), 'Chats');
    await pressButton('Start a chat');

    await selectExternalUser();

    await screen.findByText('Say hello, or send a photo or a PDF.');
    expect(screen.getByRole('heading', { name: 'Paolo Bianchi' })).toBeOnTheScreen();
    expect(screen.getByText('External')).toBeOnTheScreen();
  });

  it('says when no account has the email', async () => {
    await renderApp(await createAdmin(), { name: 'NewChat' });

    await fillField('Name or email', 'nobody@example.com');
    await pressButton('Find by email');

    expect(await screen.findByText(/^No one else on Keelson has this address/)).toBeOnTheScreen();
  });

  it('requires a name and a member for a group', async () => {
    await renderApp(await createAdmin(), { name: 'NewGroup' });

    await pressButton('Create group');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one person.')).toBeOnTheScreen();
  });

  it('creates a group with a colleague and an external user', async () => {
    const user = await createAdmin();
    await createMember(user);
    await renderApp(user, { name: 'NewGroup' });

    await fillField('Group name', 'Genoa show');
    await pressButton(/^Luca Ferri/);
    await selectExternalUser();
    await pressButton('Create group');

    expect(await screen.findByText('Paolo, Luca and you')).toBeOnTheScreen();
  });
});

describe('group info', () => {
  it('lets the creator rename the group', async () => {
    await openGroupInfo('user');

    await pressButton('Rename group');
    await fillField('Group name', 'Azimut handover');
    await pressButton('Save');

    expect(await screen.findByText('Azimut handover')).toBeOnTheScreen();
  });

  it('disables renaming when the connection is lost', async () => {
    const { user, conversationId } = await createChat();
    const device = await renderApp(user, { name: 'GroupName', params: { conversationId } });
    await screen.findByLabelText('Group name');

    act(() => device.isOnline.setValue(false));

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('lets the creator add a member', async () => {
    await openGroupInfo('user');

    await pressButton('Add member');
    await selectExternalUser();
    await pressButton('Add');

    expect(await screen.findByText('3 members')).toBeOnTheScreen();
  });

  it('lets the creator remove a member', async () => {
    await openGroupInfo('user');

    await pressButton('Remove Luca Ferri');
    await pressButton('Remove');

    expect(await screen.findByText('1 member')).toBeOnTheScreen();
  });

  it('offers no management action to another member', async () => {
    await openGroupInfo('colleague');

    await screen.findByText('2 members');

    expect(screen.queryByRole('button', { name: /^(Rename|Add|Remove)/ })).toBeNull();
  });

  it('lets a member leave', async () => {
    const { user, conversationId } = await openGroupInfo('colleague');

    await pressButton('Leave group');
    await pressButton('Leave');

    await screen.findByText('No chats yet');
    expect((await fetchConversation(conversationId)).memberIds).toEqual([user.id]);
  });
});
