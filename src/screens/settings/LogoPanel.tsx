import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Button, IconAvatar, Inline, Panel, Stack, Text } from '../../components/ui';
import { useAdapters, useIsOnline } from '../../context/AdaptersContext';
import { useSession } from '../../context/SessionContext';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useRecord } from '../../hooks/useRecords';
import { replaceLogo } from '../../services/workgroup';
import { useTheme } from '../../theme/ThemeContext';
import { radius } from '../../theme/tokens';

/** A logo change takes effect at once, independently of the form around it. */
export function LogoPanel() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const session = useSession();
  const { mediaStore } = useAdapters();
  const isOnline = useIsOnline();
  const pickPhotos = usePhotoPicker();
  const workgroup = useRecord('workgroups', session.workgroupId);
  if (!workgroup) return null;

  const pickLogo = async () => {
    const [file] = await pickPhotos('library', 1);
    if (file) await replaceLogo(session, mediaStore, workgroup, file);
  };

  return (
    <Panel>
      <Inline gap="md">
        {workgroup.logoUrl ? (
          <Image
            source={{ uri: workgroup.logoUrl }}
            resizeMode="contain"
            style={[styles.logo, { backgroundColor: colors.onFill }]}
          />
        ) : (
          <IconAvatar icon="image-outline" size={64} />
        )}
        <Stack fill>
          <Text variant="small" color="textSecondary">
            {t('settings.companyHint')}
          </Text>
        </Stack>
      </Inline>
      <Button
        variant="secondary"
        label={t('settings.chooseLogo')}
        disabled={!isOnline}
        onPress={pickLogo}
      />
      {workgroup.logoUrl !== null && (
        <Button
          variant="destructiveLink"
          label={t('settings.removeLogo')}
          disabled={!isOnline}
          onPress={() => replaceLogo(session, mediaStore, workgroup, null)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ logo: { width: 96, height: 64, borderRadius: radius.sm } });
