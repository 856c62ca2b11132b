packages:
  - contract
  - backend
  - frontend
  - e2e
  - bench

saveExact: true

allowBuilds:
  '@parcel/watcher': false
  '@scarf/scarf': false
  esbuild: false
  unrs-resolver: false

minimumReleaseAgeExclude:
  - nodemailer@11.4.4

overrides:
  # Only these packages' data files are read, so what their code needs is dropped.
  '@mailwoman/neural-weights-en-gb>@mailwoman/neural-weights-en-us': '-'
  'tubemaps>JSONStream': '-'
  'tubemaps>async': '-'
  'tubemaps>csv-streamify': '-'
  'tubemaps>highland': '-'
  'tubemaps>nomnom': '-'

packageExtensions:
  # It imports these without declaring them.
  react-native-zoom-toolkit:
    peerDependencies:
      react-native-gesture-handler: '*'
      react-native-reanimated: '*'
      react-native-worklets: '*'
