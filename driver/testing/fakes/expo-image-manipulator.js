// Pictures are only their size, which is kept in the file's name. Like the real one, it enlarges if asked to.
export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

export const ImageManipulator = {
  manipulate(uri) {
    let [width, height] = uri
      .match(/(\d+)x(\d+)/)
      .slice(1)
      .map(Number);
    return {
      resize(size) {
        const scale = size.width ? size.width / width : size.height / height;
        [width, height] = [width, height].map((edge) => Math.round(edge * scale));
        return this;
      },
      renderAsync: async () => ({
        width,
        height,
        saveAsync: async ({ format }) => ({ uri: `file:///cache/${width}x${height}.${format}` }),
        release: jest.fn(),
      }),
      release: jest.fn(),
    };
  },
};
