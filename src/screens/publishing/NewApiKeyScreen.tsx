import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, TextField } from '../../components/form';
import {
  Banner,
  Button,
  Screen,
  ScreenContent,
  ScreenFooter,
  StackHeader,
} from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { createApiKeyContract, type CreatedApiKey } from '../../domain/apiKey';
import type { ScreenProps } from '../../navigation/routes';
import { createApiKey } from '../../services/publishing';
import { ShareableValue } from './ShareableValue';

export function NewApiKeyScreen({ navigation }: ScreenProps<'NewApiKey'>) {
  const { t } = useTranslation();
  const session = useSession();
  // Component state, not a route parameter, so that the key is gone when the screen closes.
  const [createdKey, setCreatedKey] = useState<CreatedApiKey>();

  if (!createdKey) {
    return (
      <FormScreen
        title={t('publishing.newKey')}
        submitLabel={t('publishing.generateKey')}
        needsConnection
        schema={createApiKeyContract.request}
        initialValues={{ name: '' }}
        onSubmit={async ({ name }) => setCreatedKey(await createApiKey(session, name))}
      >
        <TextField
          name="name"
          label={t('publishing.keyName')}
          hint={t('publishing.keysHint')}
          icon="desktop-outline"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </FormScreen>
    );
  }
  return (
    <Screen>
      <StackHeader title={t('publishing.newKey')} />
      <ScreenContent>
        <Banner tone="warning" message={t('publishing.keyShownOnce')} />
        <ShareableValue
          title={t('publishing.apiKey')}
          value={createdKey.key}
          shareLabel={t('publishing.shareKey')}
        />
        <ShareableValue
          title={t('publishing.embedCode')}
          value={createdKey.embedCode}
          shareLabel={t('publishing.shareCode')}
        />
      </ScreenContent>
      <ScreenFooter>
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </Screen>
  );
}
