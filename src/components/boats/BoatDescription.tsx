import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Boat } from '../../domain/boat';
import { LOCALE_NAMES, LOCALES } from '../../domain/locale';
import { useFormat } from '../../hooks/useFormat';
import { Chip, Inline, Panel, Section, Text } from '../ui';

/** Opens in the user's language if the description has it, and otherwise in the first one it has. */
export function BoatDescription({ boat: { description } }: { boat: Boat }) {
  const { t } = useTranslation();
  const [preferredLocale, setPreferredLocale] = useState(useFormat().locale);
  const locales = LOCALES.filter(locale => description[locale]);
  const displayedLocale = locales.includes(preferredLocale) ? preferredLocale : locales[0];
  if (!displayedLocale) return null;
  return (
    <Section title={t('boats.field.description')}>
      {locales.length > 1 && (
        <Inline wrap style={styles.chips}>
          {locales.map(locale => (
            <Chip
              key={locale}
              label={LOCALE_NAMES[locale]}
              isSelected={locale === displayedLocale}
              onPress={() => setPreferredLocale(locale)}
            />
          ))}
        </Inline>
      )}
      <Panel>
        <Text selectable>{description[displayedLocale]}</Text>
      </Panel>
    </Section>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
