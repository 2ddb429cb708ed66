export async function seedMarketplace(): Promise<void> {}
