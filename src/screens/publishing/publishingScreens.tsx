export const publishingScreens = <></>;
