import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  FormScreen,
  PasswordField,
  TextField,
  useFormField,
} from '../../components/form';
import { Stack, Text } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import {
  createPortalInputSchema,
  deliverySchema,
  PORTAL_FORMAT_NAMES,
  portalFormatSchema,
  type Portal,
  type PortalInput,
} from '../../domain/channel';
import type { ScreenProps } from '../../navigation/routes';
import { connectPortal, updatePortal } from '../../services/publishing';
import { createPortalScreen } from './createPortalScreen';

const EMPTY_PORTAL_INPUT: PortalInput = {
  name: '',
  format: 'nautix',
  delivery: 'pull',
  uploadUrl: '',
  credential: '',
};

function UploadFields({ credentialHint }: { credentialHint: string }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        name="uploadUrl"
        label={t('publishing.uploadUrl')}
        icon="link-outline"
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <PasswordField
        name="credential"
        label={t('publishing.credential')}
        hint={credentialHint}
        autoComplete="off"
        enterKeyHint="done"
      />
    </>
  );
}

function DeliveryFields() {
  const { t } = useTranslation();
  const { value: delivery } = useFormField<Portal['delivery']>('delivery');
  return (
    <>
      <Stack gap="xs">
        <ChoiceField
          name="delivery"
          label={t('publishing.deliveryLabel')}
          options={deliverySchema.options}
          getLabel={option => t(`publishing.delivery.${option}`)}
        />
        <Text variant="small" color="textSecondary">
          {t(`publishing.deliveryHint.${delivery}`)}
        </Text>
      </Stack>
      {delivery === 'push' && <UploadFields credentialHint={t('publishing.credentialHint')} />}
    </>
  );
}

export function NewPortalScreen({ navigation }: ScreenProps<'NewPortal'>) {
  const { t } = useTranslation();
  const session = useSession();

  async function savePortal(input: PortalInput) {
    navigation.replace('PortalDetail', { channelId: await connectPortal(session, input) });
  }

  return (
    <FormScreen
      title={t('publishing.connectPortal')}
      needsConnection
      schema={createPortalInputSchema(null)}
      initialValues={EMPTY_PORTAL_INPUT}
      onSubmit={savePortal}
    >
      <TextField name="name" label={t('publishing.portalName')} autoCapitalize="words" />
      <Stack gap="xs">
        <ChoiceField
          name="format"
          label={t('publishing.format')}
          options={portalFormatSchema.options}
          getLabel={format => PORTAL_FORMAT_NAMES[format]}
        />
        <Text variant="small" color="textSecondary">
          {t('publishing.formatHint')}
        </Text>
      </Stack>
      <DeliveryFields />
    </FormScreen>
  );
}

function PortalEditor({ portal }: { portal: Portal }) {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useNavigation();
  const { name, format, delivery, uploadUrl } = portal;

  async function savePortal(input: PortalInput) {
    await updatePortal(session, portal.id, input);
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t('publishing.editPortal')}
      needsConnection
      schema={createPortalInputSchema(uploadUrl)}
      initialValues={{ name, format, delivery, uploadUrl: uploadUrl ?? '', credential: '' }}
      onSubmit={savePortal}
    >
      <TextField name="name" label={t('publishing.portalName')} autoCapitalize="words" />
      {delivery === 'push' && <UploadFields credentialHint={t('publishing.keepCredentialHint')} />}
    </FormScreen>
  );
}

export const PortalEditorScreen = createPortalScreen(PortalEditor);
