export function getSpanishPrivacyPolicy({ operatorName, operatorEmail }) {
  return {
    title: 'Política de privacidad',
    summary:
      'Guardamos solo lo que Ráfaga necesita para funcionar. Ningún otro motero ve tu correo ni tu garaje exacto. No mostramos anuncios, no vendemos datos y nunca seguimos tu ubicación en segundo plano.',
    sections: [
      {
        heading: 'Quién es el responsable',
        paragraphs: [
          `${operatorName} es responsable del tratamiento de tus datos. Para cualquier cuestión de privacidad, escribe a ${operatorEmail}.`,
        ],
      },
      {
        heading: 'Qué guardamos',
        paragraphs: [
          'Usamos estos datos para prestarte el servicio que solicitas. Los límites contra abusos, las denuncias y los informes de fallos se basan en nuestro interés legítimo en que sea seguro y funcione.',
        ],
        items: [
          'Tu correo, para que puedas entrar y para avisarte si una ruta se cancela o cambia, o si te quitan de ella.',
          'Tu perfil: nombre, localidad, idioma, estilo de conducción, motos, disponibilidad y, si lo marcas, el punto de tu garaje.',
          'Tu actividad: las rutas que organizas, guías, a las que te apuntas y en las que confirmas tu llegada, puntos, avisos, con quién has rodado, seguimientos, bloqueos y denuncias.',
          'Registros temporales de códigos de acceso y de peticiones por correo, dirección IP y cuenta, para limitar abusos.',
          'Informes de fallos, con el modelo del móvil, la versión del sistema y un identificador de instalación.',
        ],
      },
      {
        heading: 'Ubicación y cámara',
        paragraphs: [
          'Con tu permiso, la app lee tu posición cuando buscas desde ella, centras un mapa, inicias una ruta o confirmas tu llegada. Una búsqueda envía solo las zonas del mapa donde buscar. Al iniciar una ruta o confirmar tu llegada se envía tu posición para compararla con el punto de salida, y no la guardamos. La cámara solo lee el código de llegada y ninguna imagen sale de tu móvil.',
        ],
      },
      {
        heading: 'Qué ven los demás moteros',
        paragraphs: ['Solo quien ha iniciado sesión puede ver perfiles y participantes.'],
        items: [
          'Si tu perfil es visible, pueden encontrarte y ver tu perfil, tus motos, tu disponibilidad, tu nivel, tus puntos y tu número de rutas.',
          'En lugar del punto de tu garaje reciben el centro de una zona de unos 4 × 5 km a su alrededor, o alrededor de tu localidad.',
          'Si tu perfil no es visible, no apareces en ninguna búsqueda. Quienes van en tu misma ruta sí te ven y pueden abrir tu perfil.',
          'Mientras una ruta está programada, cualquier motero ve a sus participantes visibles. Después, solo los ven sus participantes y su guía. Ninguna pantalla muestra a otro motero la lista de tus rutas.',
          'Una ruta muestra el nombre de quien la organiza y de su guía, sean visibles o no. Quien tenga su enlace ve el título, la hora, la localidad y la distancia, pero ningún nombre.',
          'Un motero al que sigues puede ver que lo haces. Uno al que bloqueas puede saberlo. A uno al que denuncias no le decimos quién ha sido.',
        ],
      },
      {
        heading: 'Quién trata datos por nuestra cuenta',
        paragraphs: [
          'Google presta el inicio de sesión, la base de datos, los servidores y los informes de fallos (Firebase) y los mapas (Google Maps), y puede tratar datos fuera del Espacio Económico Europeo con cláusulas contractuales tipo. Nuestro proveedor de correo entrega nuestros mensajes.',
        ],
      },
      {
        heading: 'Eliminar tu cuenta',
        paragraphs: [
          `Conservamos tus datos hasta que eliminas tu cuenta. Hazlo en Yo, Ajustes, Eliminar cuenta, o escribe a ${operatorEmail} desde el correo con el que entras.`,
          'Al eliminarla se borran tu correo, tu perfil, tu garaje, tus puntos, tus avisos, tus seguimientos y tus bloqueos. Las próximas rutas que organizas se cancelan y sales de aquellas a las que te habías apuntado. Las rutas pasadas siguen en el historial de los demás, sin tu nombre. Las denuncias que ya nos llegaron por correo se conservan solo mientras haga falta para atenderlas. Cerrar sesión o eliminar la cuenta también borra los datos de la app de tu móvil.',
        ],
      },
      {
        heading: 'Tus derechos y una copia de tus datos',
        paragraphs: [
          `Para obtener una copia de tus datos, corregirlos, llevártelos, limitar su uso u oponerte a él, escribe a ${operatorEmail} desde el correo con el que entras. Respondemos en el plazo de un mes. También puedes reclamar ante la Agencia Española de Protección de Datos (aepd.es).`,
        ],
      },
    ],
  };
}
