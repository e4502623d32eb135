//! Rebuilds the crate when a data file is added, changed or removed.

fn main() {
    println!("cargo::rerun-if-changed=exercises");
    println!("cargo::rerun-if-changed=templates");
}
