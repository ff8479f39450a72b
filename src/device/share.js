import { Platform } from 'react-native';
import Share from 'react-native-share';

const openSheet = content => Share.open({ ...content, failOnCancel: false });

function sharePdf({ name, base64 }) {
  // The library writes a file of this name, and on Android adds the extension itself.
  const fileName = name.replace(/[/\\:]/g, '-');
  return openSheet({
    url: `data:application/pdf;base64,${base64}`,
    type: 'application/pdf',
    filename: Platform.select({
      ios: fileName,
      android: fileName.replace(/\.pdf$/, ''),
    }),
    // Its Android file provider does not cover the external cache, which is the default.
    useInternalStorage: true,
  });
}

export const share = {
  text: message => openSheet({ message }),
  pdf: sharePdf,
  // The system's sheet offers Print for a PDF, beside any printer maker's app.
  print: sharePdf,
};
