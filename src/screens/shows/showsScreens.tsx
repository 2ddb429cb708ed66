export const showsScreens = <></>;
