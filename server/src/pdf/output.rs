//! Serializes a document.

use std::io::{self, Write};

use flate2::Compression;
use flate2::write::ZlibEncoder;
use lopdf::Object;
use printpdf::{PdfDocument, PdfSaveOptions};

/// At the level that `PdfDocument::save` uses, compressing the drawings doubles the time to render.
const COMPRESSION_LEVEL: Compression = Compression::new(2);

pub fn serialize_document(document: &PdfDocument) -> io::Result<Vec<u8>> {
    let mut objects = document.to_lopdf_document(&PdfSaveOptions::default(), &mut Vec::new());
    for object in objects.objects.values_mut() {
        if let Object::Stream(stream) = object
            && stream.allows_compression
            && !stream.dict.has(b"Filter")
        {
            let mut encoder = ZlibEncoder::new(Vec::new(), COMPRESSION_LEVEL);
            encoder.write_all(&stream.content)?;
            stream.set_content(encoder.finish()?);
            stream.dict.set("Filter", "FlateDecode");
        }
    }
    let mut file = Vec::new();
    objects.save_to(&mut file)?;
    Ok(file)
}
