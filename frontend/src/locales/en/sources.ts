export const sources = {
  title: 'Data sources',
  intro:
    'Postcodes, places and stations come from open data that our server holds. Searching sends nothing to these providers.',
  licences: {
    ogl: 'Open Government Licence',
    ccBy: 'CC BY 4.0',
    odbl: 'Open Database Licence',
    osm: 'OpenStreetMap copyright',
  },
  credits: {
    postcodes: {
      title: 'Postcodes of Great Britain',
      text: 'Ordnance Survey Code-Point Open, under the Open Government Licence v3.0, as packaged by the Mailwoman project (AGPL-3.0 or commercial). Contains Ordnance Survey data © Crown copyright and database right. Contains Royal Mail data © Royal Mail copyright and database right. Contains National Statistics data © Crown copyright and database right.',
    },
    northernIreland: {
      title: 'Northern Ireland',
      text: 'Full BT postcodes are licensed by Land and Property Services. Unless this service holds that licence and uses the ONS Postcode Directory, an ad there is placed at the centre of its postcode district, and says so.',
    },
    places: {
      title: 'Towns and neighbourhoods',
      text: 'Villages, neighbourhoods and councils from Who’s On First, under its own terms, as packaged by the Mailwoman project. Towns and populations from GeoNames, under CC BY 4.0.',
    },
    stations: {
      title: 'Stations',
      text: 'Railway stations from uk-railway-stations, under the Open Database Licence. Tube and DLR stations and lines from tubemaps, under the ISC licence.',
    },
    maps: {
      title: 'Maps',
      text: 'Google Maps on phones, or Apple Maps on an iPhone built without a Google key. In a browser, the coastline is © OpenStreetMap contributors, under the Open Database Licence, as packaged by geo-maps.',
    },
    own: {
      title: 'Our own lists',
      text: 'Cities, London boroughs, well-known neighbourhoods, campuses, hospitals, BT districts, some stations, and the browser map’s railways, rivers and parks were written by an AI model from general knowledge. They have not been checked against a survey.',
    },
    type: {
      title: 'Type and icons',
      text: 'Roboto, under the SIL Open Font Licence. Material Design Icons by Pictogrammers, under the Apache Licence 2.0.',
    },
  },
};
