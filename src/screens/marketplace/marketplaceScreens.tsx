export const marketplaceScreens = <></>;
