use std::io::Cursor;

use limbwise_catalog::Catalog;
use limbwise_figure::Side;
use lopdf::Document;

use super::*;
use crate::media::photo::normalize_photo;

fn build_exercise(name: &str) -> HandoutExercise {
    HandoutExercise {
        name: name.to_owned(),
        sets: 3,
        reps: 10,
        ..Default::default()
    }
}

fn build_handout(exercises: Vec<HandoutExercise>) -> Handout {
    Handout {
        paper_size: PaperSize::A4,
        program_name: "Knee, weeks 3–6".to_owned(),
        patient_name: "Helen Brandt".to_owned(),
        clinician_name: "Priya Nair".to_owned(),
        version: 3,
        issue_date: "2027-03-08".parse().unwrap(),
        start_date: "2027-03-01".parse().unwrap(),
        weekdays: vec![Weekday::Mon, Weekday::Wed, Weekday::Fri],
        sessions_per_day: 2,
        precautions: Some("No kneeling until your review.".to_owned()),
        exercises,
    }
}

fn build_illustrated_exercises(count: usize) -> Vec<HandoutExercise> {
    let catalog = Catalog::load().unwrap();
    (1..=count)
        .zip(catalog.exercises.iter().cycle())
        .map(|(number, exercise)| HandoutExercise {
            setup_cues: exercise.setup_cues.clone(),
            performance_cues: exercise.performance_cues.clone(),
            note: Some(format!("Note <{number}>")),
            picture: Some({
                let [start, end] = exercise.motion.render_start_and_end(Side::Right);
                HandoutPicture::Figure { start, end }
            }),
            ..build_exercise(&format!("Exercise <{number}>"))
        })
        .collect()
}

fn render_document(handout: &Handout) -> Document {
    Document::load_mem(&render_handout(handout).unwrap()).unwrap()
}

/// Returns the text of each page, with every run of whitespace as one space.
fn extract_pages(handout: &Handout) -> Vec<String> {
    let document = render_document(handout);
    let extract_page = |page_number| {
        let text = document.extract_text(&[page_number]).unwrap();
        text.split_whitespace().collect::<Vec<_>>().join(" ")
    };
    document.get_pages().into_keys().map(extract_page).collect()
}

fn assert_text_contains(handout: &Handout, expected_phrases: &[&str]) {
    let text = extract_pages(handout).join(" ");
    for expected in expected_phrases {
        assert!(text.contains(expected), "{expected:?} is not in {text:?}");
    }
}

#[test]
fn states_the_program_and_its_schedule() {
    assert_text_contains(
        &build_handout(vec![build_exercise("Heel Slide")]),
        &[
            "Knee, weeks 3–6",
            "PATIENT Helen Brandt",
            "CLINICIAN Priya Nair",
            "START DATE 1 March 2027",
            "VERSION 3 8 March 2027",
            "Monday, Wednesday and Friday, twice a day",
            "PRECAUTIONS No kneeling until your review.",
            "Tick a box when you finish an exercise.",
        ],
    );
}

#[test]
fn states_the_whole_prescription() {
    let exercise = HandoutExercise {
        hold_seconds: 30,
        rest_seconds: Some(45),
        has_video: true,
        side: Some(BodySide::Left),
        resistance: Some("red band".to_owned()),
        note: Some(r"Go slowly (both ways) \ breathe".to_owned()),
        setup_cues: vec!["Lie on your back.".to_owned()],
        performance_cues: vec!["Bend your knee.".to_owned()],
        ..build_exercise("Heel Slide")
    };

    assert_text_contains(
        &build_handout(vec![exercise]),
        &[
            "3 × 10, hold 30 s",
            "Left side · Resistance: red band · Rest 45 s between sets · Video in the app",
            r"Go slowly (both ways) \ breathe",
            "1 Lie on your back.",
            "2 Bend your knee.",
        ],
    );
}

#[test]
fn keeps_latin_greek_and_cyrillic_names() {
    let names = ["José Müller", "Łukasz", "Иван", "Ελένη", "Nguyễn"];

    assert_text_contains(&build_handout(names.map(build_exercise).into()), &names);
}

#[test]
fn shows_the_code_point_of_a_character_that_the_font_lacks() {
    let handout = build_handout(vec![build_exercise("李 Squat 💪")]);

    assert_text_contains(&handout, &["[U+674E] Squat [U+1F4AA]"]);
}

#[test]
fn never_splits_one_of_30_exercises_between_pages() {
    for paper_size in [PaperSize::A4, PaperSize::Letter] {
        let pages = extract_pages(&Handout {
            paper_size,
            ..build_handout(build_illustrated_exercises(30))
        });

        for number in 1..=30 {
            let find_page = |text: String| pages.iter().position(|page| page.contains(&text));
            let heading_page = find_page(format!("Exercise <{number}>")).unwrap();
            assert_eq!(find_page(format!("Note <{number}>")), Some(heading_page));
        }
    }
}

#[test]
fn puts_the_patient_the_page_number_and_the_disclaimer_on_every_page() {
    let pages = extract_pages(&build_handout(build_illustrated_exercises(6)));

    assert!(pages.len() > 1);
    for (number, page) in (1..).zip(&pages) {
        assert!(page.contains("Helen Brandt"));
        assert!(page.contains(&format!("Page {number} of {}", pages.len())));
        assert!(page.contains(wording::DISCLAIMER));
    }
}

#[test]
fn continues_an_exercise_taller_than_a_page() {
    let exercise = HandoutExercise {
        note: Some("repeat\n".repeat(120)),
        ..build_exercise("Heel Slide")
    };

    let pages = extract_pages(&build_handout(vec![exercise]));

    let counts: Vec<_> = pages
        .iter()
        .map(|page| page.matches("repeat").count())
        .collect();
    assert_eq!(counts.iter().sum::<usize>(), 120);
    assert!(counts.iter().all(|count| *count <= 50), "{counts:?}");
}

#[test]
fn uses_the_requested_paper_size() {
    for (paper_size, expected) in [
        (PaperSize::A4, [595.0, 842.0]),
        (PaperSize::Letter, [612.0, 792.0]),
    ] {
        let document = render_document(&Handout {
            paper_size,
            ..build_handout(Vec::new())
        });

        let page = document.get_dictionary(document.get_pages()[&1]).unwrap();
        let media_box = page.get(b"MediaBox").unwrap().as_array().unwrap();
        let size = [2, 3].map(|index| media_box[index].as_float().unwrap().round());
        assert_eq!(size, expected);
    }
}

#[test]
fn embeds_a_photo_unchanged() {
    let source = include_bytes!("../../tests/fixtures/media/geotagged.jpg");
    let jpeg = normalize_photo(Cursor::new(source)).unwrap().thumbnail;
    let exercise = HandoutExercise {
        picture: Some(HandoutPicture::Photo(jpeg.clone())),
        ..build_exercise("Scar Massage")
    };

    let file = render_handout(&build_handout(vec![exercise])).unwrap();

    assert!(file.windows(jpeg.len()).any(|window| window == jpeg));
}
