import { configure } from '@testing-library/react-native';

// react-native-dropdown-picker still uses React Native's own SafeAreaView.
const KNOWN = /^SafeAreaView has been deprecated/;

jest.useFakeTimers();
configure({ asyncUtilTimeout: 2000 });

// Any other warning fails the test.
const complaints = [];
for (const level of ['warn', 'error']) {
  jest.spyOn(console, level).mockImplementation((...parts) => {
    if (!KNOWN.test(parts[0])) complaints.push(parts);
  });
}
afterEach(() => expect(complaints.splice(0)).toEqual([]));
