import { rareScreen } from '@/features/account';

export default rareScreen('DeleteAccountScreen');
