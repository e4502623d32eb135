//! Checks the exercise files on disk and renders them as PNG contact sheets.

mod sheet;

use std::fs;
use std::path::{Path, PathBuf};
use std::process::ExitCode;

use anyhow::{Context, Result, ensure};
use clap::Parser;
use limbwise_catalog::{Catalog, CatalogExercise, check_exercises};
use limbwise_figure::Palette;
use resvg::{tiny_skia, usvg};

#[derive(Parser)]
#[command(
    about = "Checks exercise files and renders contact sheets. Run it from the repository root."
)]
struct Arguments {
    /// Regions or slugs. The default is the whole catalog.
    filters: Vec<String>,
    /// Print the solved joint values and landmark positions of each keyframe.
    #[arg(long)]
    describe: bool,
    /// Render only the thumbnails, 30 to a sheet, to compare neighbours.
    #[arg(long)]
    overview: bool,
    /// Print the problems and write no sheet.
    #[arg(long)]
    check: bool,
    /// Use the light palette in place of the dark one.
    #[arg(long)]
    light: bool,
    #[arg(long, default_value = "server/catalog/exercises")]
    exercise_directory: PathBuf,
    #[arg(long, default_value = "artifacts/catalog")]
    output_directory: PathBuf,
}

fn main() -> Result<ExitCode> {
    let arguments = Arguments::parse();
    let mut exercises = Vec::new();
    let mut problem_count = 0;
    for path in list_exercise_files(&arguments)? {
        match Catalog::parse_exercise_file(&path, &fs::read_to_string(&path)?) {
            Ok(exercise) => exercises.push(exercise),
            Err(error) => {
                println!("{error}");
                problem_count += 1;
            }
        }
    }
    if arguments.describe {
        for exercise in &exercises {
            println!(
                "{}\n{}",
                exercise.slug,
                exercise.motion.inspect().describe_keyframes()
            );
        }
    }
    for problem in check_exercises(&exercises) {
        println!("{problem}");
        problem_count += 1;
    }
    if !arguments.check {
        write_sheets(&exercises, &arguments)?;
    }
    println!("{} exercises, {problem_count} problems", exercises.len());
    Ok(if problem_count == 0 {
        ExitCode::SUCCESS
    } else {
        ExitCode::FAILURE
    })
}

fn list_directory(directory: &Path) -> Result<Vec<PathBuf>> {
    let entries =
        fs::read_dir(directory).with_context(|| format!("cannot read {}", directory.display()))?;
    let mut paths = entries
        .map(|entry| Ok(entry?.path()))
        .collect::<Result<Vec<_>>>()?;
    paths.sort();
    Ok(paths)
}

fn list_exercise_files(arguments: &Arguments) -> Result<Vec<PathBuf>> {
    let is_selected = |path: &Path| {
        arguments.filters.is_empty()
            || arguments
                .filters
                .iter()
                .any(|filter| path.file_stem().is_some_and(|stem| stem == filter.as_str()))
    };
    let mut paths = Vec::new();
    for region in list_directory(&arguments.exercise_directory)? {
        paths.extend(
            list_directory(&region)?
                .into_iter()
                .filter(|path| is_selected(&region) || is_selected(path)),
        );
    }
    ensure!(
        !paths.is_empty(),
        "no region or slug matches {:?}",
        arguments.filters
    );
    Ok(paths)
}

fn write_sheets(exercises: &[CatalogExercise], arguments: &Arguments) -> Result<()> {
    let fonts = usvg::FontdbResolver::system();
    let resolvers = usvg::Resolvers {
        font: &fonts,
        ..usvg::Resolvers::default()
    };
    fs::create_dir_all(&arguments.output_directory)?;
    let palette = if arguments.light {
        Palette::Light
    } else {
        Palette::Dark
    };
    let (name, exercise_count, compose): (_, _, fn(&[CatalogExercise], Palette) -> String) =
        if arguments.overview {
            (
                "overview",
                sheet::OVERVIEW_EXERCISE_COUNT,
                sheet::compose_overview,
            )
        } else {
            (
                "sheet",
                sheet::DETAIL_EXERCISE_COUNT,
                sheet::compose_details,
            )
        };

    for (index, group) in exercises.chunks(exercise_count).enumerate() {
        let tree = usvg::Tree::from_str(
            &compose(group, palette),
            &usvg::Options::default(),
            &resolvers,
        )?;
        let size = tree.size().to_int_size();
        let mut pixmap =
            tiny_skia::Pixmap::new(size.width(), size.height()).context("sheet size is zero")?;
        resvg::render(
            &tree,
            tiny_skia::Transform::identity(),
            &mut pixmap.as_mut(),
        );
        let path = arguments
            .output_directory
            .join(format!("{name}-{:02}.png", index + 1));
        pixmap.save_png(&path)?;
        println!("wrote {}", path.display());
    }
    Ok(())
}
