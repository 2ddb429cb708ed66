import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BoatThumbnail } from '../../components/boats/BoatImage';
import { BoatPickerSheet } from '../../components/boats/BoatPicker';
import { PreviewSection } from '../../components/sections/PreviewSection';
import { SyncBadge } from '../../components/sync/SyncBadge';
import { ActionSheet, Button, IconButton, Inline, ListRow } from '../../components/ui';
import { useConfirmation } from '../../context/FeedbackContext';
import { useSession } from '../../context/SessionContext';
import { getBoatTitle, getCoverUrl, type Boat } from '../../domain/boat';
import type { Contact } from '../../domain/contact';
import { getLinkId } from '../../domain/contactBoatLink';
import { listLinkedBoats } from '../../domain/linkedBoats';
import { useBoat, useBoatsById } from '../../hooks/useBoats';
import { useRecords } from '../../hooks/useRecords';
import { joinDetails } from '../../i18n/joinDetails';
import { linkBoat, unlinkBoat } from '../../services/contacts';

const LINK_KINDS = [
  { kind: 'interested', icon: 'heart-outline' },
  { kind: 'owns', icon: 'key-outline' },
] as const;

export function LinkedBoatsSection({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const links = useRecords('contactBoatLinks');
  const boatsById = useBoatsById();
  const linkedBoats = useMemo(
    () => listLinkedBoats(contact.id, links, boatsById),
    [contact.id, links, boatsById],
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pickedBoatId, setPickedBoatId] = useState<string | null>(null);
  const pickedBoat = useBoat(pickedBoatId);

  async function confirmUnlink(boat: Boat) {
    const isConfirmed = await requestConfirmation({
      title: t('contacts.unlinkTitle', { boat: getBoatTitle(boat) }),
      message: t('contacts.unlinkMessage'),
      confirmLabel: t('contacts.unlink'),
      isDestructive: true,
    });
    if (isConfirmed) await unlinkBoat(session, contact, boat);
  }

  return (
    <PreviewSection
      title={t('contacts.linkedBoats')}
      items={linkedBoats}
      previewCount={3}
      getKey={({ boat }) => boat.id}
      renderRow={({ boat, kind }) => (
        <ListRow
          title={getBoatTitle(boat)}
          subtitle={joinDetails(t(`contacts.link.${kind}`), boat.name)}
          leading={<BoatThumbnail url={getCoverUrl(boat)} />}
          onPress={() => navigation.navigate('BoatDetail', { boatId: boat.id })}
          control={
            <IconButton
              icon="close"
              variant="muted"
              label={t('contacts.removeItem', { label: getBoatTitle(boat) })}
              onPress={() => confirmUnlink(boat)}
            />
          }
        >
          <Inline>
            <SyncBadge collection="contactBoatLinks" id={getLinkId(contact.id, boat.id)} />
          </Inline>
        </ListRow>
      )}
    >
      <Button
        variant="secondary"
        icon="link-outline"
        label={t('contacts.linkBoat')}
        onPress={() => setIsPickerOpen(true)}
      />
      <BoatPickerSheet
        title={t('contacts.linkBoat')}
        isOpen={isPickerOpen}
        onSelect={setPickedBoatId}
        onClose={() => setIsPickerOpen(false)}
      />
      {pickedBoat && (
        <ActionSheet
          isOpen
          title={joinDetails(contact.name, getBoatTitle(pickedBoat))}
          onClose={() => setPickedBoatId(null)}
          actions={LINK_KINDS.map(({ kind, icon }) => ({
            icon,
            title: t(`contacts.link.${kind}`),
            onPress: () => linkBoat(session, contact, pickedBoat.id, kind),
          }))}
        />
      )}
    </PreviewSection>
  );
}
