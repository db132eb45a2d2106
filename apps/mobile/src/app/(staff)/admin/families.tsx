import { adminScreen } from '@/features/admin';

export default adminScreen('FamiliesScreen');
