import '../adminFirestore';
import { seedAccounts } from './seedAccounts';
import { seedActivities } from './seedActivities';
import { seedBoats } from './seedBoats';
import { seedChat } from './seedChat';
import { seedContacts } from './seedContacts';
import { seedDeals } from './seedDeals';
import { seedEncyclopaedia } from './seedEncyclopaedia';
import { seedLogo } from './seedLogo';
import { seedMarketplace } from './seedMarketplace';
import { seedPublishing } from './seedPublishing';
import { seedQuotes } from './seedQuotes';
import { seedShows } from './seedShows';

/** Fills empty emulators with fictional sample data. */
export async function seedDatabase(): Promise<void> {
  await seedAccounts();
  await seedLogo();
  await seedBoats();
  await seedContacts();
  await seedDeals();
  await seedActivities();
  await seedEncyclopaedia();
  await seedChat();
  await seedQuotes();
  await seedPublishing();
  await seedMarketplace();
  await seedShows();
}
