import { Platform } from 'react-native';
import Share from 'react-native-share';

const openSheet = content => Share.open({ ...content, failOnCancel: false });

const sharePdf = ({ name, base64 }) =>
  openSheet({
    url: `data:application/pdf;base64,${base64}`,
    type: 'application/pdf',
    // On Android the library adds the extension itself.
    filename: Platform.select({
      ios: name,
      android: name.replace(/\.pdf$/, ''),
    }),
    // Its file provider does not cover the external cache, which is the default.
    useInternalStorage: true,
  });

export const share = {
  text: message => openSheet({ message }),
  pdf: sharePdf,
  // The system's sheet offers Print for a PDF, beside any printer maker's app.
  print: sharePdf,
};
