import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsOnline } from '../../context/AdaptersContext';
import type { Boat } from '../../domain/boat';
import { LOCALE_NAMES, LOCALES } from '../../domain/locale';
import { boatDocumentTypeSchema, type BoatDocumentType } from '../../domain/pdfContracts';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';
import { FieldFrame } from '../form';
import { OfflineBanner } from '../sync/OfflineBanner';
import {
  BottomSheet,
  Button,
  Chip,
  IconAvatar,
  Inline,
  ListRow,
  RowGroup,
  type IconName,
} from '../ui';

const DOCUMENT_ICONS: Record<BoatDocumentType, IconName> = {
  brochure: 'images-outline',
  specSheet: 'document-text-outline',
};

/** Asks for the document and its language, then opens the PDF. `boat` may be a marketplace boat. */
export function SendBrochureButton({ boat }: { boat: Pick<Boat, 'id'> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const [documentType, setDocumentType] = useState<BoatDocumentType>('brochure');
  const [lang, setLang] = useState(useFormat().locale);

  function openPdf() {
    setIsOpen(false);
    navigation.navigate('BoatPdf', { boatId: boat.id, documentType, lang });
  }

  return (
    <>
      <Button
        icon="share-outline"
        label={t('quotes.sendBrochure')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        title={t('quotes.sendBrochure')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <OfflineBanner message={t('quotes.pdfOffline')} />
        <ScrollView contentContainerStyle={styles.content}>
          <RowGroup>
            {boatDocumentTypeSchema.options.map(option => (
              <ListRow
                key={option}
                title={t(`quotes.document.${option}`)}
                subtitle={t(`quotes.documentHint.${option}`)}
                leading={<IconAvatar icon={DOCUMENT_ICONS[option]} />}
                isSelected={option === documentType}
                onPress={() => setDocumentType(option)}
              />
            ))}
          </RowGroup>
          <FieldFrame label={t('quotes.pdfLanguage')}>
            <Inline wrap style={styles.languages}>
              {LOCALES.map(locale => (
                <Chip
                  key={locale}
                  label={LOCALE_NAMES[locale]}
                  isSelected={locale === lang}
                  onPress={() => setLang(locale)}
                />
              ))}
            </Inline>
          </FieldFrame>
        </ScrollView>
        <Button
          label={t('quotes.createPdf')}
          disabled={!isOnline}
          onPress={openPdf}
          style={styles.submit}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  languages: { rowGap: 0 },
  submit: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
