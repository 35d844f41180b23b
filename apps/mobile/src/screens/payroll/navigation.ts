import { openPath } from '../../navigation/actions';

export function openLaborExpert(): void {
    openPath('/chat?topic=labor');
}
