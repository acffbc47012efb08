import type { Translation } from '../translation';

export const files: Translation['files'] = {
  import: 'İçe aktar',
  export: 'Dışa aktar',
  kind: {
    vehicles: 'Araçlar',
    zones: 'Bölgeler',
    staff: 'Personel',
    reports: 'Arıza kayıtları',
    tasks: 'Görevler',
  },

  exportOf: {
    vehicles: 'Araçları dışa aktar',
    reports: 'Arıza kayıtlarını dışa aktar',
    tasks: 'Görevleri dışa aktar',
    zones: 'Bölgeleri dışa aktar',
  },
  contents: {
    vehicles: 'CSV · durum, batarya ve konum',
    reports: 'CSV · açık ve çözülmüş',
    tasks: 'CSV · açık ve kapalı',
    zones: 'GeoJSON · şekiller ve birimler',
  },
  exportScope: 'Dosyada, uygulamada görebildikleriniz yer alır.',

  importOf: {
    vehicles: 'Araçları içe aktar',
    zones: 'Bölgeleri içe aktar',
    staff: 'Personeli içe aktar',
  },
  formats: {
    vehicles: 'CSV veya XLSX',
    zones: 'GeoJSON, KML, GBFS veya MDS',
    staff: 'CSV veya XLSX',
  },
  needs: {
    vehicles: 'Her araç için bir satır: kod, cihaz kimliği, tür ve model.',
    zones: 'Her şekil bir bölge olur. Koordinatlar boylam ve enlem olmalıdır.',
    staff: 'Her kişi için bir satır: e-posta adresi, ad, rol ve birimler.',
  },
  previewFirst: 'Hiçbir şey değişmeden önce bir önizleme görürsünüz.',
  choose: 'Dosya seç',
  chooseAnother: 'Başka dosya seç',
  unreadable: 'Bu dosya içe aktarılamıyor',
  preview: 'Önizleme. Henüz hiçbir şey değişmedi.',
  noUnit: 'Birim yok',
  unitHint: {
    vehicles: 'Satırda belirtilmemişse aracın birimi',
    zones: 'Bu bölgelerin ait olduğu birim',
    staff: 'Satırda belirtilmemişse kişinin birimi',
  },
  invite: 'Davet gönder',
  inviteHint: 'Her yeni kişiye e-posta gider.',

  columns: 'Sütunlar',
  matchColumns: 'İşaretli alanların hangi sütunda olduğunu seçin.',
  chooseColumn: 'Seç',
  columnFor: '“{{field}}” sütunu',
  untitled: 'Sütun {{number}}',
  noColumn: 'Bu dosyada yok',
  unread: 'Okunmayanlar: {{titles}}',
  field: {
    qrCode: 'Kod',
    iotDeviceId: 'Cihaz kimliği',
    type: 'Tür',
    model: 'Model',
    unit: 'Birim',
    email: 'E-posta',
    displayName: 'Ad soyad',
    role: 'Rol',
    units: 'Birimler',
    active: 'Aktif',
  },

  outcome: { added: 'Yeni', changed: 'Değişen', unchanged: 'Zaten var', refused: 'Reddedilen' },
  row: 'Satır {{number}}',
  shape: 'Şekil {{number}}',
  inColumn: '{{column}}: {{message}}',
  leftOut: 'Aktarılmayanlar',
  farAway: 'Filonuzdan uzakta',
  goingIn: 'Aktarılacaklar',
  firstGoingIn: 'Aktarılacak {{total}} kayıttan ilk {{shown}} tanesi',
  map: 'Dosyadaki bölgeler',
  yourFleet: 'Filonuz',

  confirm: {
    vehicles: '{{total}} aracı içe aktar',
    zones: '{{total}} bölgeyi içe aktar',
    staff: '{{total}} kişiyi içe aktar',
  },
  finished: 'İçe aktarma bitti',
  mendAndRepeat:
    'Aktarılmayanları düzeltip dosyayı yeniden içe aktarın. Diğerleri ikinci kez eklenmez.',
  uninvited: 'Bazı davetler gönderilemedi',
  uninvitedHint:
    'Hesaplar açıldı. Şu kişileri Personel ekranından yeniden davet edin: {{addresses}}',
};
