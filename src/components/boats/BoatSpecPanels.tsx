import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listFreeFormSpecs, type Boat } from '../../domain/boat';
import { useFormat } from '../../hooks/useFormat';
import { formatBoatSpec, type BoatSpecField } from '../../i18n/boatFormatters';
import { spacing } from '../../theme/tokens';
import { IconAvatar, Inline, LabeledValue, Panel, Section, type IconName } from '../ui';

const KEY_SPECS: { field: BoatSpecField; icon: IconName }[] = [
  { field: 'lengthM', icon: 'resize-outline' },
  { field: 'beamM', icon: 'swap-horizontal-outline' },
  { field: 'engines', icon: 'speedometer-outline' },
  { field: 'berths', icon: 'bed-outline' },
];
const OTHER_SPEC_FIELDS: BoatSpecField[] = [
  'name',
  'condition',
  'draftM',
  'displacementKg',
  'fuelL',
  'waterL',
  'fuel',
];

interface Spec {
  label: string;
  value: string;
  icon?: IconName;
}

/** Returns a function that gives a field's label and formatted value. */
export function useSpecFormatter() {
  const { t } = useTranslation();
  const formatters = useFormat();
  return (boat: Partial<Boat>, field: BoatSpecField): Spec => ({
    label: t(`boats.field.${field}`),
    value: formatBoatSpec(boat, field, t, formatters),
  });
}

/** Labelled values in two columns. */
function SpecPanel({ specs }: { specs: Spec[] }) {
  return (
    <Panel isPadded={false} style={styles.panel}>
      {specs.map(({ label, value, icon }) => (
        <Inline key={label} style={styles.cell}>
          {icon && <IconAvatar icon={icon} size={36} />}
          <LabeledValue label={label} value={value} style={styles.value} />
        </Inline>
      ))}
    </Panel>
  );
}

export function SpecSection({ title, specs }: { title: string; specs: Spec[] }) {
  if (specs.length === 0) return null;
  return (
    <Section title={title}>
      <SpecPanel specs={specs} />
    </Section>
  );
}

/** Length, beam, engines and berths, where known. */
export function BoatKeySpecs({ boat }: { boat: Boat }) {
  const formatSpec = useSpecFormatter();
  const specs = KEY_SPECS.map(({ field, icon }) => ({ ...formatSpec(boat, field), icon })).filter(
    spec => spec.value !== '',
  );
  return specs.length > 0 ? <SpecPanel specs={specs} /> : null;
}

/** Every spec that BoatKeySpecs omits, then the free-form ones. */
export function BoatSpecSections({ boat }: { boat: Boat }) {
  const { t } = useTranslation();
  const formatSpec = useSpecFormatter();
  const specs = OTHER_SPEC_FIELDS.map(field => formatSpec(boat, field));
  return (
    <>
      <SpecSection
        title={t('boats.specifications')}
        specs={specs.filter(spec => spec.value !== '')}
      />
      <SpecSection
        title={t('boats.field.specs')}
        // A label with no value names equipment that is on board.
        specs={listFreeFormSpecs(boat).map(({ label, value }) => ({ label, value: value || '✓' }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
  cell: { width: '50%', alignItems: 'flex-start', paddingLeft: spacing.md },
  value: { flex: 1 },
});
