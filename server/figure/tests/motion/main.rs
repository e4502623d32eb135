//! The file format, the checks and the output of a motion.

mod checks;
mod file_format;
mod output;

use limbwise_figure::Motion;

const SQUAT: &str = "{}, { lean = 25, pelvisX = -6, both.kneeFlexion = 55 }";

fn parse_motion(fields: &str, keyframes: &str) -> Result<Motion, toml::de::Error> {
    toml::from_str(&format!(
        "highlight = ['working.leg']\narrows = [{{ at = 'pelvis' }}]\n{fields}\nkeyframes = [{keyframes}]"
    ))
}

fn create_standing_motion(keyframes: &str) -> Motion {
    parse_motion("posture = 'standing'", keyframes).unwrap()
}
