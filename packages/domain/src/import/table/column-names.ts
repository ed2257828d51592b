/** What each column is called, by the apps and in the languages they speak. */
export const COLUMN_NAMES = {
  date: 'Date, Datum, Fecha, Data, Dato, Päivämäärä, Дата',
  end: 'End Time, Endzeit, Heure de fin, Hora de fin, Ora di fine, Eindtijd',
  workoutNumber: 'Workout #',
  title: `Workout Name, Title, Titel, Titre, Título, Titolo, Trainingsname,
    Nom de l'entraînement, Nombre del entrenamiento, Nombre de entrenamiento,
    Nome allenamento, Nome dell'allenamento, Nome do treino, Trainingsnaam,
    Naam workout, Workoutnaam, Nazwa treningu, Название тренировки`,
  duration: `Duration, Workout Duration, Dauer, Durée, Duración, Durata, Duração,
    Duur, Czas trwania, Varaktighet, Продолжительность`,
  workoutNote: `Workout Notes, Description, Workout-Notizen, Trainingsnotizen,
    Beschreibung, Notes d'entraînement, Notes de l'entraînement, Descripción,
    Notas del entrenamiento, Notas de entrenamiento, Note allenamento,
    Note dell'allenamento, Notas do treino, Trainingsnotities, Workoutnotities`,
  exercise: `Exercise, Exercise Name, Exercise Title, Übung, Name der Übung,
    Übungsname, Exercice, Nom de l'exercice, Ejercicio, Nombre del ejercicio,
    Esercizio, Nome esercizio, Nome dell'esercizio, Exercício, Nome do exercício,
    Oefening, Naam oefening, Oefeningsnaam, Ćwiczenie, Nazwa ćwiczenia, Övning,
    Övningsnamn, Упражнение, Название упражнения`,
  category: 'Category, Kategorie, Catégorie, Categoría, Kategoria, Kategori',
  superset: 'Superset ID',
  note: `Notes, Exercise Notes, Comment, Notizen, Kommentar, Commentaire, Notas,
    Comentario, Note, Commento, Notities, Opmerking, Notatki, Anteckningar,
    Заметки`,
  position: `Set Order, Set Index, Reihenfolge festlegen, Satzreihenfolge, Satz,
    Ordre de la série, Ordre des séries, Série, Orden de las series,
    Orden de la serie, Orden de serie, Ordine serie, Ordine delle serie,
    Ordem da série, Ordem das séries, Setvolgorde, Kolejność serii`,
  kind: 'Set Type',
  weight: 'Weight, Gewicht, Poids, Peso, Ciężar, Waga, Vikt, Vægt, Vekt, Вес',
  weightUnit: `Weight Unit, Gewichtseinheit, Unité de poids, Unidad de peso,
    Unità di peso, Unidade de peso, Gewichtseenheid`,
  reps: `Reps, Repetitions, Wiederh., Wiederholungen, Wdh., Repeticiones, Rip.,
    Ripetizioni, Repetições, Herhalingen, Powtórzenia, Repetitioner, Повторения`,
  distance: `Distance, Entfernung, Distanz, Strecke, Distancia, Distanza, Afstand,
    Dystans, Distans, Расстояние`,
  distanceUnit: `Distance Unit, Entfernungseinheit, Distanzeinheit,
    Unité de distance, Unidad de distancia, Unità di distanza,
    Unidade de distância, Afstandseenheid`,
  seconds: `Seconds, Time, Sekunden, Zeit, Secondes, Temps, Segundos, Tiempo,
    Secondi, Tempo, Seconden, Tijd, Sekundy, Czas, Sekunder, Секунды`,
  rpe: 'RPE'
};

/** The rest are only in Ironcue's own file, or are a second weight column. */
export type Field =
  | keyof typeof COLUMN_NAMES
  | 'otherWeight'
  | 'start'
  | 'rest'
  | 'equipment'
  | 'tracking'
  | 'workoutId'
  | 'blockId'
  | 'exerciseId'
  | 'setId';
