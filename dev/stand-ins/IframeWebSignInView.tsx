import { useEffect, type ReactElement } from 'react';
import * as z from 'zod';
import type { WebSignInViewProps } from '@/platform/webSignInView';

const IFRAME_STYLE = { flex: 1, border: 0, backgroundColor: 'white' };

const tokensMessageSchema = z.object({ type: z.literal('tokens'), value: z.string() });

/**
 * Stands in for the WebView. No script can be injected into a cross-origin iframe, so the
 * simulator's sign-in page posts the stored value itself.
 */
export function IframeWebSignInView({ page, onMessage }: WebSignInViewProps): ReactElement {
  useEffect(() => {
    function forwardMessage(event: MessageEvent): void {
      const { data: message } = tokensMessageSchema.safeParse(event.data);
      if (message) onMessage({ senderUrl: event.origin, data: message.value });
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return <iframe title={page.url} src={page.url} style={IFRAME_STYLE} />;
}
