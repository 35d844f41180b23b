import { addEventListener, configure } from '@react-native-community/netinfo';

// The sync engine's own requests decide reachability; the default probe would contact a third party.
configure({ reachabilityShouldRun: () => false });

/** Calls `listener` when the device gains, loses or changes its network. Returns the function that unsubscribes. */
export function subscribeToNetworkChange(listener: () => void): () => void {
    return addEventListener(() => listener());
}
