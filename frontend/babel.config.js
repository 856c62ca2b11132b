module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Metro bundles all that an index file names, so these import each part from its own file.
    production: {
      plugins: [
        'react-native-paper/babel',
        [
          'transform-imports',
          {
            'date-fns': {
              transform: 'date-fns/${member}',
              skipDefaultConversion: true,
            },
          },
        ],
      ],
    },
  },
};
