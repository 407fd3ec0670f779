import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  name: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start' },
  figures: { flexDirection: 'row', alignItems: 'center' },
  deals: { width: 44, alignItems: 'flex-end' },
  median: { width: 86, alignItems: 'flex-end' },
  records: { width: 62, alignItems: 'flex-end' },
});
