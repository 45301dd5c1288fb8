import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { deviceFilePicker } from '@/adapters/filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

async function pickImage(fields) {
  const assets = fields && [{ uri: 'file:///pick', width: 3000, height: 4000, ...fields }];
  const saveAsync = async ({ format }) => ({ uri: `file:///converted.${format}` });
  const resize = jest.fn();
  launchImageLibraryAsync.mockResolvedValue({ assets });
  ImageManipulator.manipulate.mockReturnValue({ resize, renderAsync: async () => ({ saveAsync }) });
  return { resize, file: await deviceFilePicker.pickImage({ maxEdgePixels: 1000 }) };
}

it.each([
  ['image/heic', 'jpeg'],
  ['image/png', 'png'],
])('encodes a picked %s as %s', async (mimeType, format) => {
  const { file } = await pickImage({ mimeType });

  expect(file).toMatchObject({ uri: `file:///converted.${format}`, mimeType: `image/${format}` });
});

it('scales the longer edge down to the limit', async () => {
  const { resize } = await pickImage({ width: 3000, height: 4000 });

  expect(resize).toHaveBeenCalledWith({ width: 750 });
});

it('does not resize an image whose size the system did not report', async () => {
  const { resize } = await pickImage({ width: 0, height: 0 });

  expect(resize).not.toHaveBeenCalled();
});

it('returns no image when the member cancels', async () => {
  expect((await pickImage(null)).file).toBeUndefined();
});

it('gives a document of unknown type a content type, which Android needs to upload it', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///agenda', name: 'agenda' }] });

  const part = await deviceFilePicker.createUploadPart(await deviceFilePicker.pickDocument([]));

  expect(part).toEqual({ uri: 'file:///agenda', name: 'agenda', type: 'application/octet-stream' });
});
