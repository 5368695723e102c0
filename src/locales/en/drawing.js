export default {
  marks: { door: 'D{{number}}', window: 'W{{number}}' },
};
