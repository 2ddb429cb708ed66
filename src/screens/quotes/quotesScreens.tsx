export const quotesScreens = <></>;
