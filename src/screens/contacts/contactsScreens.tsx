export const contactsScreens = <></>;
