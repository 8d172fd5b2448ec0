export function getSpanishTerms({ operatorName, operatorEmail }) {
  return {
    title: 'Condiciones de uso',
    summary:
      'Ráfaga sirve para encontrar moteros y organizar rutas en grupo. Es gratis y no tiene anuncios. Ruedas bajo tu responsabilidad y tratas a los demás con respeto.',
    sections: [
      {
        heading: 'Quién ofrece Ráfaga',
        paragraphs: [
          `Ráfaga es un servicio de ${operatorName}. Puedes escribirnos a ${operatorEmail}. Al crear una cuenta aceptas estas condiciones.`,
        ],
      },
      {
        heading: 'Tu cuenta',
        paragraphs: [
          'Debes tener 18 años o más. Entras con un código que enviamos a tu correo, así que no compartas ese buzón. Usa un nombre que no te haga pasar por otra persona.',
        ],
      },
      {
        heading: 'Las rutas las organizan los moteros',
        paragraphs: [
          'Una ruta es una quedada informal entre moteros. No organizamos, supervisamos ni aseguramos las rutas, y no comprobamos la identidad, el carné ni la moto de nadie. Las distancias y los tiempos son estimaciones, y la línea del mapa no es un trazado por carretera.',
          'En cada ruta eres responsable de:',
        ],
        items: [
          'Tener el carné y el seguro en vigor, y llevar la moto en buen estado.',
          'Cumplir las normas de tráfico y rodar dentro de tus posibilidades, vaya al ritmo que vaya el grupo.',
          'Usar el móvil solo en parado.',
          'Obtener los permisos que necesite una ruta que organices, y cancelarla en la app si se suspende.',
        ],
      },
      {
        heading: 'Qué no está permitido',
        paragraphs: ['No toleramos conductas ni contenidos abusivos. No puedes:'],
        items: [
          'Acosar, amenazar ni discriminar a nadie.',
          'Organizar carreras ni fomentar una conducción ilegal o peligrosa.',
          'Publicar contenido ofensivo, sexual o ilegal, publicidad ni datos personales de otros.',
          'Crear perfiles o rutas falsos, ni falsear una llegada.',
          'Recopilar datos de otros moteros ni interferir en el servicio.',
        ],
      },
      {
        heading: 'Bloquear y denunciar',
        paragraphs: [
          `Puedes bloquear a un motero desde su perfil, y denunciar a un motero o una ruta desde su menú. Revisamos las denuncias y podemos retirar contenido o cerrar una cuenta que incumpla estas condiciones. Si no estás de acuerdo con una decisión, escribe a ${operatorEmail}. En una emergencia, llama al 112.`,
        ],
      },
      {
        heading: 'Tu contenido, tus puntos y tu nivel',
        paragraphs: [
          'Lo que publicas sigue siendo tuyo. Nos permites guardarlo y mostrarlo como describe la Política de privacidad. Los puntos, las rachas y los niveles no tienen valor económico.',
        ],
      },
      {
        heading: 'Disponibilidad y responsabilidad',
        paragraphs: [
          'El servicio puede interrumpirse y un aviso puede llegar tarde, así que abre la ruta antes de salir. En la medida en que la ley lo permita, no respondemos de lo que hagan o publiquen los moteros. Nada de esto limita tus derechos como consumidor.',
        ],
      },
      {
        heading: 'Baja, cambios y ley aplicable',
        paragraphs: [
          'Puedes eliminar tu cuenta cuando quieras en Yo, Ajustes, Eliminar cuenta. Las condiciones vigentes están siempre en la app y en la web. Se aplica la ley española, y puedes acudir a los tribunales de tu lugar de residencia.',
        ],
      },
    ],
  };
}
