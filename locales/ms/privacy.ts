import type { privacy as english } from '@/locales/en/privacy';

export const privacy: typeof english = {
  title: 'Notis privasi',
  introduction:
    'Notis ini menerangkan cara Petik mengendalikan data peribadi anda di bawah Akta Perlindungan Data Peribadi 2010.',
  sections: {
    stored: {
      title: 'Apa yang kami simpan',
      paragraphs: [
        'Nama dan nombor telefon bimbit anda, serta tarikh lahir jika anda memberikannya. Jika anda log masuk dengan Apple atau Google, kami juga menyimpan ID akaun dan butiran yang mereka kongsi, seperti alamat e-mel, nama dan pautan foto anda.',
        'Pesanan, bayaran, mata, baucar, rujukan, kegemaran, pilihan pemakanan, tetapan, pemberitahuan dan mesej anda kepada Bantuan Petik.',
        'Kad hadiah yang anda beli atau terima, berserta nombor penerima dan mesejnya, dan token bagi setiap telefon yang menerima pemberitahuan kami.',
      ],
    },
    purpose: {
      title: 'Mengapa kami memerlukannya',
      paragraphs: [
        'Untuk membolehkan anda log masuk, menyediakan dan menyerahkan pesanan, menerima dan memulangkan bayaran, mengurus ganjaran dan kad hadiah, serta menjawab mesej anda. Tawaran dihantar ke telefon anda hanya jika anda menghidupkannya.',
        'Anda tidak boleh memesan tanpa nama dan cara log masuk. Yang lain adalah pilihan, dan anda boleh melihat menu tanpa akaun.',
      ],
    },
    location: {
      title: 'Lokasi anda',
      paragraphs: [
        'Kami menggunakannya hanya untuk mencari kedai berdekatan. Jarak dikira pada telefon anda, dan koordinat anda tidak pernah dihantar keluar. Anda boleh mematikan lokasi dalam Profil.',
        'Peta disediakan oleh Mapbox, dengan penjejakan penggunaannya dimatikan. Mapbox dapat melihat alamat IP anda dan bahagian peta yang dipaparkan.',
      ],
    },
    sharing: {
      title: 'Siapa lagi yang melihatnya',
      paragraphs: [
        'Kakitangan kedai melihat nama dan pesanan anda. Rakan yang kod rujukannya anda gunakan melihat nama pertama anda, dan sama ada anda sudah mengambil pesanan pertama.',
        'Google Firebase menyimpan data kami pada pelayan di luar Malaysia. Airwallex mengendalikan bayaran, jadi Petik tidak pernah melihat butiran kad atau bank anda. Penyedia SMS menghantar kod log masuk, dan Apple atau Google menghantar pemberitahuan. Kami tidak menjual data anda.',
      ],
    },
    encryption: {
      title: 'Cara data disulitkan',
      paragraphs: [
        'Data anda disulitkan dengan TLS antara aplikasi, pelayan kami dan penyedia kami, dan Google menyulitkannya semasa disimpan. Ini bukan penyulitan hujung ke hujung: pasukan Petik yang mengendalikan perkhidmatan ini boleh membacanya. SMS tidak disulitkan semasa dihantar ke telefon anda.',
        'Kod log masuk disimpan hanya sebagai cincangan berkunci, iaitu cap jari digital yang tidak boleh dibaca tanpa kunci rahsia kami. Begitu juga nombor dan alamat IP yang kami kira untuk mencegah penyalahgunaan.',
        'Pada telefon anda, log masuk dan profil disimpan dalam storan selamat sistem. Menu, kedai, troli, kegemaran dan pesanan terkini anda disimpan untuk kegunaan luar talian, tanpa nama, nombor atau tarikh lahir anda. Log keluar akan membuang data anda daripada telefon.',
      ],
    },
    deletion: {
      title: 'Memadam data anda',
      paragraphs: [
        'Kami menyimpan data anda sehingga anda memadam akaun dalam Profil. Anda akan dilog keluar daripada semua peranti, dan data anda dibuang sebaik pesanan dan bayaran balik selesai, selewat-lewatnya dalam {{dayCount}} hari.',
        'Rekod pesanan, bayaran, mata dan baki hadiah dikekalkan untuk perakaunan, tanpa nama, nombor atau mesej anda. Kad hadiah yang anda hantar kekal sah.',
        'Kami juga menyimpan cincangan berkunci bagi nombor dan ID Apple atau Google anda, berserta rekod sama ada anda pernah menerima ganjaran rujukan dan bila kali terakhir anda menerima hadiah hari lahir. Ini menghalang akaun baharu daripada menuntutnya sekali lagi.',
      ],
    },
    rights: {
      title: 'Pilihan anda',
      paragraphs: [
        'Anda boleh membetulkan butiran serta menghidupkan atau mematikan lokasi dan pemberitahuan dalam Profil. Untuk mendapatkan salinan data anda, mengehadkan penggunaannya, bertanya atau membuat aduan, hubungi kami melalui Bantuan dan sokongan dalam Profil.',
      ],
    },
  },
};
