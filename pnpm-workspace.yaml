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
