import { show } from './draw.ts';
import { familyPage } from './family/page.ts';
import { ridePage } from './ride/page.ts';

show(location.pathname === '/family' ? familyPage() : ridePage());
