import type { Translation } from '../translation';

export const stats: Translation['stats'] = {
  inZones: 'Bölgelerde {{total}} araç',
  figure: '{{label}}: {{value}}',
  unit: 'Birim',
  allUnits: 'Tüm birimler',
  zone: 'Bölge',
  allZones: 'Tüm bölgeler',

  byStatus: 'Duruma göre araçlar',
  battery: 'Batarya seviyeleri',
  batteryRange: '%{{min}}–{{max}}',
  batteryUnknown: '{{total}} araç batarya seviyesini bildirmedi.',
  offline: '30 dakikadır çevrimdışı',
  ofVehiclesInZones: 'bölgedeki araçlar içinde',
  ofAllVehicles: 'tüm araçlar içinde',
  openReports: 'Açık arızalar',
  tasksDoneToday: 'Bugün biten görevler',
  seeAll: 'Tümünü gör',
  noVehicles: 'Bu bölgelerde araç yok. Araçlar buradan konum bildirince sayılır.',

  list: {
    count: '{{total}} araç',
    search: 'Koda göre ara',
    showOnMap: 'Haritada göster',
    code: 'Kod',
    status: 'Durum',
    model: 'Model',
    lastReport: 'Son sinyal',
    empty: 'Eşleşen araç yok',
    emptyHint: 'Kodu kontrol edin veya filtreleri genişletin.',
    none: 'Henüz araç yok',
    noneHint: 'Bir yönetici biriminize araç kaydedince burada görünür.',
  },
};
