import { sendRequest } from './http';

function startUpload() {
  const xhr = {
    status: 0,
    upload: {} as { onprogress(event: object): void },
    open: jest.fn(),
    send: jest.fn(),
    onloadend: () => undefined,
    abort: jest.fn((): void => xhr.onloadend()),
  };
  Object.assign(globalThis, { XMLHttpRequest: jest.fn(() => xhr) });
  const result = sendRequest({
    method: 'POST',
    url: '/files',
    headers: {},
    body: new Uint8Array(1),
    responseType: 'text',
  });
  return { xhr, result };
}

beforeEach(() => jest.useFakeTimers());

it('fails after 15 seconds without progress', async () => {
  const { result } = startUpload();

  jest.advanceTimersByTime(15_000);

  await expect(result).rejects.toThrow('timed out');
});

it('lets a slow upload run while it makes progress', () => {
  const { xhr } = startUpload();

  for (let step = 0; step < 10; step++) {
    jest.advanceTimersByTime(14_000);
    xhr.upload.onprogress({ loaded: step, total: 10 });
  }

  expect(xhr.abort).not.toHaveBeenCalled();
});
