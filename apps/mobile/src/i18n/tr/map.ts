import type { Translation } from '../translation';

export const map: Translation['map'] = {
  label: 'Filo haritası',
  loading: 'Araçlarınız yükleniyor',
  drawing: 'Harita yükleniyor',
  nearest: 'En yakın',
  myPosition: 'Konumumu göster',
  zoomIn: 'Yakınlaştır',
  zoomOut: 'Uzaklaştır',

  search: {
    label: 'Adres veya araç kodu ara',
    results: 'Arama sonuçları',
    searching: 'Aranıyor',
    nothing: 'Adres veya araç bulunamadı',
    nothingHint: 'Yazımı kontrol edin. Yalnızca bölgelerinizdeki araçlar aranır.',
    unavailable: 'Arama kullanılamıyor',
    unavailableHint: 'Şu an adres aranamıyor. Araç koduyla arayabilirsiniz.',
  },

  filter: {
    type: 'Tür',
    status: 'Durum',
    battery: 'Batarya',
    zone: 'Bölge',
    anyType: 'Tüm türler',
    anyBattery: 'Tüm seviyeler',
    below: '{{percent}} altı',
    between: '{{from}} – {{to}}',
    andMore: '{{first}} +{{more}}',
    insideZones: 'Bölge içi',
    noZones: 'Birimlerinizin henüz bölgesi yok.',
  },

  list: {
    inView: 'Görünen araçlar',
    here: 'Bu noktadaki araçlar',
    count_one: '{{total}} araç',
    count: '{{total}} araç, en düşük batarya üstte',
    empty: 'Burada araç yok. Haritayı kaydırın veya filtreleri değiştirin.',
    more: 'Daha fazla göster',
  },

  empty: {
    noVehicles: 'Henüz gösterilecek araç yok',
    noVehiclesHint: 'Kayıtlı araçlar, bölgelerinizden sinyal verince burada görünür.',
    noMatch: 'Bu filtrelerle eşleşen araç yok',
    noMatchHint: 'Birini genişletin veya hepsini temizleyin.',
    nothingNear: 'Eşleşen araçların hiçbirinin konumu bilinmiyor.',
  },

  summary: {
    label: 'Araç {{code}}',
    pin: 'Seçili araç {{code}}',
    away: '{{distance}} uzakta',
    range: 'Yaklaşık {{distance}} menzil',
    offlineSince: 'Çevrimdışı, son sinyal {{time}}',
    noPosition: 'Henüz konum yok',
    claimedBy: '{{name}} üstlendi',
    details: 'Ayrıntılar',
    navigate: 'Yol tarifi',
  },

  location: {
    denied: 'Konum kapalı',
    deniedHint: '“En yakın” ve Rota için konumunuz gerekir. Bu uygulamaya konum izni verin.',
    deniedInBrowserHint: '“En yakın” ve Rota için konumunuz gerekir. Bu siteye konum izni verin.',
    unavailable: 'Konumunuz bilinmiyor',
    unavailableHint:
      '“En yakın” ve Rota için gerekir. Konumun açık olduğundan emin olun veya açık alana çıkın.',
  },
};
