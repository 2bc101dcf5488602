import { getDevServerUrl } from '@/dev/common/addresses';
import { postJson } from '@/dev/common/postJson';
import type { PushSender } from '@/functions/src/services/push/types';

/** Posts each push to the dev server, where the inbox and the app's fake push service read it. */
export const fakePushSender: PushSender = {
  async send(tokens, { title, body, data }) {
    const pushes = tokens.map((token) => ({ token, title, body, data }));
    const response = await postJson(`${getDevServerUrl()}/api/pushes`, pushes);
    if (!response.ok) throw new Error(`The dev server answered with status ${response.status}`);
    return { invalidTokens: [], failedTokens: [] };
  },
};
