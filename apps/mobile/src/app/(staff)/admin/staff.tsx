import { screenOnDemand } from '@/features/on-demand';

export default screenOnDemand('StaffScreen');
