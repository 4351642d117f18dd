import {
  parseShareRequest,
  type ShareFunctionName,
  type ShareRequests,
  type ShareResponses,
} from '../../src/lib/share/shareContract';
import { createShare } from './createShare';
import { completeShare, reportShareFailure, revokeShare } from './ownerOperations';
import { applyCharges, getCallerCharges } from './rateLimits';
import { resolveShare } from './resolveShare';
import type { CallContext } from './serverContext';

const HANDLERS: {
  [Name in ShareFunctionName]: (
    context: CallContext,
    request: ShareRequests[Name],
  ) => Promise<ShareResponses[Name]>;
} = { createShare, completeShare, reportShareFailure, revokeShare, resolveShare };

/** Validates `data`, counts the call against the caller's limits, and runs the function `name`. */
export async function handleCall<Name extends ShareFunctionName>(
  context: CallContext,
  name: Name,
  data: unknown,
): Promise<ShareResponses[Name]> {
  const request = parseShareRequest(name, data);
  await applyCharges(context, getCallerCharges(context, request.deviceId, 'calls'));
  return HANDLERS[name](context, request);
}
