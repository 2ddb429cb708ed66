import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { MarketplaceItem } from '../../domain/marketplace';
import {
  Banner,
  BottomSheet,
  Button,
  IconAvatar,
  ListRow,
  RowGroup,
  ScreenToolbar,
  Toggle,
} from '../ui';

interface SharingRowProps {
  collection: MarketplaceItem['collection'];
  isShared: boolean;
  /** True for a boat whose status keeps it off the marketplace. */
  isHidden?: boolean;
  /** A row that shows the record. */
  preview: ReactNode;
  onChange: (isShared: boolean) => Promise<void>;
}

/** The marketplace switch. Turning it on first shows what other members will see. */
export function SharingRow({ collection, isShared, isHidden, preview, onChange }: SharingRowProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sharedSubtitle = t(isHidden ? 'marketplace.hiddenByStatus' : 'marketplace.shared');

  async function shareRecord() {
    await onChange(true);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        title={t('marketplace.title')}
        subtitle={isShared ? sharedSubtitle : t('marketplace.notShared')}
        leading={<IconAvatar icon="share-social-outline" />}
        control={
          <Toggle
            label={t('marketplace.share')}
            value={isShared}
            onChange={value => (value ? setIsSheetOpen(true) : onChange(false))}
          />
        }
      />
      <BottomSheet
        isOpen={isSheetOpen}
        title={t('marketplace.previewTitle')}
        onClose={() => setIsSheetOpen(false)}
      >
        <ScrollView>
          <ScreenToolbar>
            <RowGroup>{preview}</RowGroup>
            <Banner
              tone="info"
              icon="eye-outline"
              message={t(`marketplace.visibleFields.${collection}`)}
            />
            <Banner
              tone="neutral"
              icon="lock-closed-outline"
              message={t('marketplace.privateFields')}
            />
          </ScreenToolbar>
        </ScrollView>
        <ScreenToolbar>
          <Button label={t('marketplace.share')} onPress={shareRecord} />
        </ScreenToolbar>
      </BottomSheet>
    </>
  );
}
