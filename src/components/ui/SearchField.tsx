import throttle from 'lodash.throttle';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../theme/ThemeContext';
import { radius, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Inline } from './Stack';
import { TextInput } from './TextInput';

const SEARCH_THROTTLE_MS = 80;

interface SearchFieldProps {
  placeholder: string;
  initialQuery?: string;
  /** Throttled. Pass a stable function, such as a state setter. */
  onChangeQuery: (query: string) => void;
}

export function SearchField({ placeholder, initialQuery = '', onChangeQuery }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [text, setText] = useState(initialQuery);
  const publishQuery = useMemo(() => throttle(onChangeQuery, SEARCH_THROTTLE_MS), [onChangeQuery]);
  useEffect(() => () => publishQuery.cancel(), [publishQuery]);

  function changeText(nextText: string) {
    setText(nextText);
    publishQuery(nextText);
  }

  return (
    <Inline style={[styles.field, { backgroundColor: colors.inset, borderColor: colors.border }]}>
      <Icon name="search-outline" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={text}
        onChangeText={changeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          variant="muted"
          label={t('common.clearField', { label: t('common.search') })}
          onPress={() => changeText('')}
        />
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.md, borderRadius: radius.md, borderWidth: 1 },
});
