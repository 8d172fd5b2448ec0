export const RIDE_PAGE_TEXT = {
  es: {
    startsFrom: 'Salida desde',
    route: 'de ruta',
    ridingTime: 'en moto',
    open: 'Abrir en Ráfaga',
    footnote:
      'Necesitas Ráfaga en el móvil: la app gratuita para encontrar rutas en moto cerca de ti y apuntarte con un toque.',
    statusNotices: {
      cancelled: 'Ruta cancelada',
      started: 'La ruta ya ha salido',
      finished: 'La ruta ya ha terminado',
    },
    notFoundTitle: 'No encontramos esta ruta',
    notFoundBody:
      'Puede que el enlace esté incompleto. Pide que te lo envíen otra vez o busca otra ruta en la app.',
  },
  en: {
    startsFrom: 'Starts from',
    route: 'route',
    ridingTime: 'riding',
    open: 'Open in Ráfaga',
    footnote:
      'You need Ráfaga on your phone: the free app for finding motorcycle rides near you and joining with one tap.',
    statusNotices: {
      cancelled: 'Ride cancelled',
      started: 'The ride has started',
      finished: 'The ride has finished',
    },
    notFoundTitle: "We can't find this ride",
    notFoundBody: 'The link may be incomplete. Ask for it again, or find another ride in the app.',
  },
};
