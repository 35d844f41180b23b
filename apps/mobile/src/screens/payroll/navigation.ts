import { openScreen } from '../../navigation/actions';

export function openLaborExpert(): void {
    openScreen('Chat', { topic: 'labor' });
}

export function openCaregivers(): void {
    openScreen('Caregivers');
}
