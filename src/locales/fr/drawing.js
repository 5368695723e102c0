export default {
  marks: { door: 'P{{number}}', window: 'F{{number}}' },
};
