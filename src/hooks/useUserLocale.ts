import { useContext, useLayoutEffect } from 'react';
import { I18nContext } from 'react-i18next';
import { getDeviceLocale } from '../i18n/getDeviceLocale';
import { useCurrentUser } from './useCurrentUser';

/** Applies the user's language while they are signed in, and the phone's afterwards. */
export function useUserLocale(): void {
  // useTranslation returns a new i18n wrapper after each language change, which would loop here.
  const { i18n } = useContext(I18nContext);
  const { locale } = useCurrentUser();
  useLayoutEffect(() => {
    void i18n.changeLanguage(locale);
    return () => void i18n.changeLanguage(getDeviceLocale());
  }, [i18n, locale]);
}
