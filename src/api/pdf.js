import { useMutation } from '@tanstack/react-query';
import { useDevice } from '../store/device';
import { showError } from '../utils/toast';
import { isUnreachable } from './client';
import { download } from './download';

const OFFLINE = 'Printing needs a connection. Try again when you are online.';
const UNFIT_FOR_A_FILE_NAME = /[\\/:*?"<>|%#]/g;

/** Prints or shares the PDF at `path`, as a file called `name`. */
export function usePdf(path, name, params) {
  const { share } = useDevice();
  const { mutate, isPending } = useMutation({
    mutationFn: async send =>
      send({
        name: `${name.replace(UNFIT_FOR_A_FILE_NAME, ' ')}.pdf`,
        base64: await download(path, params),
      }),
    onError: error => showError(isUnreachable(error) ? OFFLINE : error.message),
  });
  return {
    share: () => mutate(share.pdf),
    print: () => mutate(share.print),
    isBusy: isPending,
  };
}
