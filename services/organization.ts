import { getErrorMessage } from '@/api/errorMessages';
import { requestApi } from '@/api/client';
import { openExternalLink } from '@/utils/links';
import { showToast } from '@/utils/toast';

/** Opens one of the operator's links. It needs no account, so the sign-in screen can use it. */
export async function openOrganizationLink(link: 'terms' | 'privacy' | 'support'): Promise<void> {
  try {
    const { termsUrl, privacyUrl, supportEmail } = await requestApi('get', '/organization', {});
    const urls = { terms: termsUrl, privacy: privacyUrl, support: `mailto:${supportEmail}` };
    await openExternalLink(urls[link]);
  } catch (error) {
    showToast('error', getErrorMessage(error));
  }
}
