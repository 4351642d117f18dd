import { logError } from '../../lib/async/logError';
import { createOwnedShares, type OwnedShares } from './ownedShares';
import { createShareReceiver, type ShareReceiver } from './shareReceiver';
import { createShareSender, type ShareSender } from './shareSender';
import type { SharingDependencies } from './sharingDependencies';

export interface SharingModule {
  state: OwnedShares['state'];
  sender: ShareSender;
  receiver: ShareReceiver;
  /** Reads storage only, so start-up never touches Firebase. */
  hydrate(): Promise<void>;
  /** Cancels the trip's upload and revokes its code. Resolves to true when no live code remains. Never rejects. */
  revokeTripShare(tripId: string): Promise<boolean>;
  /** The same for every trip, deleted ones included. Also cancels a download. */
  revokeAllShares(): Promise<boolean>;
}

export function createSharingModule(dependencies: SharingDependencies): SharingModule {
  const shares = createOwnedShares(dependencies);
  const sender = createShareSender(dependencies, shares);
  const receiver = createShareReceiver(dependencies);

  const revokeTripShare = (tripId: string): Promise<boolean> =>
    sender.stopSharing(tripId).then(
      () => true,
      (error: unknown) => {
        logError(error);
        return false;
      },
    );

  return {
    state: shares.state,
    sender,
    receiver,
    async hydrate() {
      sender.reset();
      await receiver.reset();
      await shares.hydrate();
    },
    revokeTripShare,
    async revokeAllShares() {
      const tripIds = new Set([
        ...Object.keys(sender.state.getState().uploadsByTripId),
        ...shares.state.getState().records.map(({ tripId }) => tripId),
      ]);
      const [results] = await Promise.all([Promise.all([...tripIds].map(revokeTripShare)), receiver.reset()]);
      return results.every(Boolean);
    },
  };
}
