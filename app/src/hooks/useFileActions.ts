import type { Route, RouteInput } from '@mesura/domain/contract';
import { useApi } from '../api/ApiProvider';
import { useSession } from '../auth/SessionProvider';
import type { DownloadedFile } from '../platform/files';
import { useServices } from '../platform/useServices';

type FileRoute = Route & { response: 'file' };

async function readFileResponse(response: Response): Promise<DownloadedFile> {
  const name = response.headers.get('content-disposition')?.match(/filename="?([^";]+)/)?.[1] ?? 'mesura';
  const mimeType = response.headers.get('content-type')?.split(';')[0] ?? 'application/octet-stream';
  return { name: name.replace(/[^\w.-]/g, '_'), mimeType, content: await response.blob() };
}

/** Downloads the response of a file route with the bearer header, then prints or shares it. */
export function useFileActions() {
  const api = useApi();
  const { files } = useServices();
  const { credentials, getLatestCredentials } = useSession();

  function createAction(deliverFile: (file: DownloadedFile) => Promise<void>) {
    return async <R extends FileRoute>(route: R, input: NoInfer<RouteInput<R>>, timeoutMs?: number) => {
      const file = await api.send(route, input, readFileResponse, timeoutMs);
      // A download that ends after sign-out must not reach the next user of the device.
      if (getLatestCredentials()?.userId === credentials?.userId) {
        await deliverFile(file);
      }
    };
  }

  return { printFile: createAction(files.print), shareFile: createAction(files.share) };
}
