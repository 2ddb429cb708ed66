import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Berth } from '../../domain/berth';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';
import { SyncBadge } from '../sync/SyncBadge';
import { Badge, Inline, LabeledValue, Panel, Stack, Text } from '../ui';
import { BerthDiagram } from './BerthDiagram';
import { BERTH_MODE_STYLES } from './BerthRow';
import { useBerthText } from './useBerthText';

export function BerthSummary({ berth }: { berth: Berth }) {
  const { t } = useTranslation();
  const { formatLength } = useFormat();
  const { price, terms } = useBerthText(berth);
  return (
    <Panel isPadded={false}>
      <BerthDiagram />
      <Stack gap="md" style={styles.content}>
        <Text variant="title" role="heading">
          {berth.marina}
        </Text>
        <Inline wrap>
          <Badge {...BERTH_MODE_STYLES[berth.mode]} label={t(`berths.mode.${berth.mode}`)} />
          <Text variant="section" color="primary">
            {price}
          </Text>
          {berth.mode === 'rent' && (
            <Text variant="small" color="textSecondary">
              {terms}
            </Text>
          )}
          <SyncBadge collection="berths" id={berth.id} />
        </Inline>
        <Inline>
          <LabeledValue style={styles.value} label={t('berths.code')} value={berth.code} />
          <LabeledValue
            style={styles.value}
            label={t('boats.field.lengthM')}
            value={formatLength(berth.lengthM)}
          />
          <LabeledValue
            style={styles.value}
            label={t('berths.width')}
            value={formatLength(berth.widthM)}
          />
        </Inline>
      </Stack>
    </Panel>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg }, value: { flex: 1 } });
