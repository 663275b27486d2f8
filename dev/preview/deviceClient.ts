import { LinnetError } from '@linnet/core/errors';
import { decode, encode } from '@msgpack/msgpack';
import type { DeviceServices } from '../previewServer/previewDevice';
import { CALL_CONTENT_TYPE, type CallResult } from '../previewServer/serviceCalls';

/** Each browser profile is one phone, so a private window is a fresh install. */
const deviceId = localStorage.getItem('deviceId') ?? crypto.randomUUID();
localStorage.setItem('deviceId', deviceId);

/** Calls a function of a device service, or of one of the server's `panelServices`. */
export async function callService(
  serviceName: string,
  methodName: string,
  args: unknown[] = [],
): Promise<unknown> {
  const response = await fetch(`/devices/${deviceId}/services/${serviceName}/${methodName}`, {
    method: 'POST',
    // A browser opens six connections to a host, and six more for requests without credentials.
    // A scan of a slow server fills one pool, which would otherwise hold up every database query.
    credentials: methodName === 'sendRequest' ? 'omit' : 'same-origin',
    headers: { 'Content-Type': CALL_CONTENT_TYPE },
    body: encode(
      args.filter((argument) => argument !== undefined),
      { ignoreUndefined: true },
    ).slice(),
  });
  const { value, error } = decode(await response.arrayBuffer()) as CallResult;
  if (error) throw new LinnetError(error.code, error.message, { fingerprint: error.fingerprint });
  return value;
}

/** Returns an object whose functions, except `localMethods`, run in the preview server. */
export function connectToDevice<Name extends keyof DeviceServices>(
  serviceName: Name,
  localMethods: Partial<DeviceServices[Name]> = {},
): DeviceServices[Name] {
  return new Proxy(localMethods, {
    get(target, property): unknown {
      // Resolving a promise with this object reads its `then` property.
      if (property in target || typeof property !== 'string' || property === 'then')
        return Reflect.get(target, property);
      return (...args: unknown[]) => callService(serviceName, property, args);
    },
  }) as DeviceServices[Name];
}

export async function uploadPickedFile(file: File, path: string): Promise<void> {
  const response = await fetch(`/devices/${deviceId}/picked/${encodeURIComponent(path)}`, {
    method: 'PUT',
    body: file,
  });
  if (!response.ok)
    throw new LinnetError('file_copy_failed', `uploading ${path} gave status ${response.status}`);
}

/** A page cannot open a `file://` URI, so the preview server serves the file. */
export function getBrowserUrl(uri: string): string {
  return uri.startsWith('file:') ? `/files/${encodeURIComponent(uri)}` : uri;
}
